import {generatePDF} from 'react-native-html-to-pdf';
import {getCountry} from 'react-native-localize';

// Dimensions are in points.
const A4_SIZE = {width: 595, height: 842};
const LETTER_SIZE = {width: 612, height: 792};
const LETTER_COUNTRIES = ['CA', 'CL', 'CO', 'MX', 'PH', 'PR', 'US'];
// 16 mm. Android ignores this option and reads the HTML's `@page` margin.
const IOS_PAGE_MARGIN = 45;
// The library's default page color on iOS is beige.
const IOS_PAGE_COLOR = '#FFFFFF';

async function renderPdf(html) {
  const {filePath} = await generatePDF({
    html,
    ...(LETTER_COUNTRIES.includes(getCountry()) ? LETTER_SIZE : A4_SIZE),
    padding: IOS_PAGE_MARGIN,
    bgColor: IOS_PAGE_COLOR,
  });
  return filePath;
}

export function createPdfRenderer() {
  return {renderPdf};
}
