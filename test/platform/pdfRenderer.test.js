import {generatePDF} from 'react-native-html-to-pdf';
import {getCountry} from 'react-native-localize';

import {createPdfRenderer} from '../../src/platform/pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-localize', () => ({getCountry: jest.fn()}));

const HTML = '<h1>Fig</h1>';
const pdfRenderer = createPdfRenderer();

beforeEach(() => {
  generatePDF.mockResolvedValue({
    filePath: '/tmp/PDF_1.pdf',
    numberOfPages: '1',
    base64: '',
  });
});

test('returns the path of the PDF', async () => {
  await expect(pdfRenderer.renderPdf(HTML)).resolves.toBe('/tmp/PDF_1.pdf');
});

test.each([
  ['US', {width: 612, height: 792}],
  ['DE', {width: 595, height: 842}],
])(
  'renders white pages with margins in the paper size of %s',
  async (country, size) => {
    getCountry.mockReturnValue(country);

    await pdfRenderer.renderPdf(HTML);

    expect(generatePDF).toHaveBeenLastCalledWith({
      html: HTML,
      ...size,
      padding: 45,
      bgColor: '#FFFFFF',
    });
  },
);

test('rejects when the conversion fails', async () => {
  generatePDF.mockRejectedValue(new Error('PDF conversion timed out'));

  await expect(pdfRenderer.renderPdf(HTML)).rejects.toThrow('timed out');
});
