import {STATUS_LABELS} from '../../constants/batches';
import {SAFETY_NOTICE} from '../../constants/messages';
import {getDisplayStatus} from '../../domain/batchStatus';
import {formatDuration} from '../../domain/dateFormat';
import {toCalendarDate} from '../../domain/dates';
import {
  describeObservations,
  describeRecipe,
  describeYield,
} from '../../domain/descriptions';
import {
  describeActualFigures,
  describeCostFigures,
  describeLineSteps,
  describePriceFigures,
} from '../../domain/formulas';
import {BATCH_SHEET_STYLES} from './batchSheetStyles';
import {markup} from './html';

function renderTiles(valueClass, tiles) {
  return markup`<div class="tiles">${tiles.map(
    ([label, value]) =>
      markup`<div class="tile"><p class="secondary">${label}</p><p class="${valueClass}">${value}</p></div>`,
  )}</div>`;
}

function renderOverview(batch, formatter) {
  const {formatMoney, formatDate, formatEnteredWeight} = formatter;
  return [
    renderTiles('figure', [
      [
        batch.actualYield === null
          ? 'Cost per candle'
          : 'Planned cost per candle',
        formatMoney(batch.unitCost),
      ],
      ['Batch total', formatMoney(batch.totalCost)],
      ['Retail price', formatMoney(batch.retailPrice)],
      ...(batch.wholesalePrice
        ? [['Wholesale price', formatMoney(batch.wholesalePrice)]]
        : []),
    ]),
    renderTiles('', [
      ['Poured', formatDate(batch.pourDate)],
      ['Cure date', formatDate(batch.cureDate)],
      ['First test', formatDate(batch.firstTestDate)],
      ['Yield', describeYield(batch, formatter)],
      [
        'Waste',
        batch.wasteG === null
          ? 'Not recorded'
          : formatEnteredWeight(batch.wasteG),
      ],
    ]),
  ];
}

/** Each row is `{label, steps, values}`, with one value for each of `valueHeadings`. */
function renderTable(title, valueHeadings, rows) {
  const renderStep = ({formula, working}) =>
    markup`<p class="secondary">${formula}</p><p>${working}</p>`;
  const renderRow = ({label, steps, values}) => markup`<tr>
    <td><b>${label}</b></td>
    <td>${steps.map(renderStep)}</td>
    ${values.map(value => markup`<td class="number"><b>${value}</b></td>`)}
  </tr>`;
  return markup`<section><h2>${title}</h2><table>
    <thead><tr>
      <th class="label-column"></th><th>Formula</th>
      ${valueHeadings.map(heading => markup`<th class="number number-column">${heading}</th>`)}
    </tr></thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table></section>`;
}

function renderFigures(title, figures) {
  if (figures.length === 0) {
    return null;
  }
  return renderTable(
    title,
    ['Result'],
    figures.map(figure => ({...figure, values: [figure.value]})),
  );
}

function renderRecipe(costing, formatter) {
  const rows = costing.lines.map(line => ({
    label: line.name,
    steps: describeLineSteps(line, costing, formatter),
    values: [
      formatter.formatQuantity(line.quantity, line.baseUnit),
      formatter.formatMoney(line.cost),
    ],
  }));
  return renderTable('Recipe as poured', ['Quantity', 'Cost'], rows);
}

function renderPhoto(photoUri, photos, className) {
  if (photoUri === null) {
    return null;
  }
  return photos.has(photoUri)
    ? markup`<img class="${className}" alt="" src="data:image/jpeg;base64,${photos.get(photoUri)}">`
    : markup`<p class="secondary">The photo isn’t on this device.</p>`;
}

function renderPourNotes({notes, photoUri}, photos) {
  if (notes === '' && photoUri === null) {
    return null;
  }
  return markup`<section><h2>Pour notes</h2><div class="entry">
    <p class="entry-text notes">${notes}</p>
    ${renderPhoto(photoUri, photos, 'pour-photo')}
  </div></section>`;
}

function renderBurnTest(burnTest, photos, formatter) {
  const observations = Object.values(
    describeObservations(burnTest, formatter),
  ).filter(Boolean);
  const date = formatter.formatDate(
    toCalendarDate(new Date(burnTest.testedAt)),
  );
  return markup`<div class="entry">
    <div class="entry-text">
      <p><b>${date}, ${formatter.formatTime(burnTest.testedAt)} · ${formatDuration(burnTest.elapsedMin)}</b></p>
      <p class="secondary">${observations.join(' · ')} · Hot throw ${burnTest.hotThrow}/5</p>
      <p class="notes">${burnTest.notes}</p>
    </div>
    ${renderPhoto(burnTest.photoUri, photos, 'test-photo')}
  </div>`;
}

/** Returns a self-contained HTML document. `photos` maps a photoUri to its base64 JPEG. */
export function renderBatchSheet({batch, burnTests, photos, formatter, today}) {
  const {recipe, costing} = batch.snapshot;
  const status = STATUS_LABELS[getDisplayStatus(batch, today)];
  const oldestTestsFirst = [...burnTests].reverse();
  return markup`<!doctype html><html lang="en"><head>
    <meta charset="utf-8">
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; img-src data:; style-src 'unsafe-inline'">
    <title>${recipe.name}</title>
    ${BATCH_SHEET_STYLES}
  </head><body>
    <header>
      <p class="brand">Pourbook batch sheet</p>
      <h1>${recipe.name}</h1>
      <p class="secondary">${describeRecipe(recipe, formatter)} · ${status} · Amounts in ${batch.currency}</p>
    </header>
    ${renderOverview(batch, formatter)}
    ${renderRecipe(costing, formatter)}
    ${renderFigures('Costs', describeCostFigures(costing, formatter))}
    ${renderFigures('Prices', describePriceFigures(costing, formatter))}
    ${renderFigures('What you actually got', describeActualFigures(batch, formatter))}
    ${renderPourNotes(batch, photos)}
    <h2>Burn tests (${burnTests.length})</h2>
    ${burnTests.length === 0 && markup`<p class="secondary">No burn tests recorded.</p>`}
    ${oldestTestsFirst.map(burnTest => renderBurnTest(burnTest, photos, formatter))}
    <footer><p>${SAFETY_NOTICE}</p><p class="secondary">Exported ${formatter.formatDate(today)}</p></footer>
  </body></html>`.text;
}
