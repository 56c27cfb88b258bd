/** Small workbooks for tests, written as XML so that they do not depend on the reader's library. */
import { strToU8, zipSync } from 'fflate';

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const KINDS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const PACKAGE = 'http://schemas.openxmlformats.org/package/2006';

const escaped = (text) => text.replace(/&/g, '&amp;').replace(/</g, '&lt;');

const relations = (list) =>
  `<Relationships xmlns="${PACKAGE}/relationships">${list
    .map(
      ([kind, target], at) =>
        `<Relationship Id="r${at}" Type="${KINDS}/${kind}" Target="${escaped(target)}"/>`,
    )
    .join('')}</Relationships>`;

/** A cell is a text, a number, a boolean, `{ serial }` for a date, or `{ formula, text }`. */
function cellXml(cell, place) {
  if (cell === null) return '';
  if (typeof cell === 'string')
    return `<c r="${place}" t="inlineStr"><is><t>${escaped(cell)}</t></is></c>`;
  if (typeof cell === 'boolean') return `<c r="${place}" t="b"><v>${Number(cell)}</v></c>`;
  if (cell.formula)
    return `<c r="${place}" t="str"><f>${escaped(cell.formula)}</f><v>${cell.text}</v></c>`;
  return `<c r="${place}" s="${cell.serial ? 1 : 0}"><v>${cell.serial ?? cell}</v></c>`;
}

function sheetXml({ rows, merges = [], links = {} }) {
  const data = rows.map((cells, row) => {
    const xml = cells.map((cell, column) =>
      cellXml(cell, `${String.fromCharCode(65 + column)}${row + 1}`),
    );
    return `<row r="${row + 1}">${xml.join('')}</row>`;
  });
  const merged = merges.map((range) => `<mergeCell ref="${range}"/>`);
  const linked = Object.keys(links).map((place, at) => `<hyperlink ref="${place}" r:id="r${at}"/>`);
  return `<worksheet xmlns="${MAIN}" xmlns:r="${KINDS}"><sheetData>${data.join('')}</sheetData><mergeCells>${merged.join('')}</mergeCells><hyperlinks>${linked.join('')}</hyperlinks></worksheet>`;
}

export function workbookOf(sheets, { from1904 = false } = {}) {
  const names = sheets.map(
    ({ name }, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="r${at}"/>`,
  );
  const files = {
    '[Content_Types].xml': `<Types xmlns="${PACKAGE}/content-types"><Default Extension="xml" ContentType="application/xml"/></Types>`,
    '_rels/.rels': relations([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${KINDS}"><workbookPr date1904="${Number(from1904)}"/><sheets>${names.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations([
      ...sheets.map((_, at) => ['worksheet', `worksheets/sheet${at}.xml`]),
      ['styles', 'styles.xml'],
    ]),
    'xl/styles.xml': `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>`,
  };
  sheets.forEach((sheet, at) => {
    files[`xl/worksheets/sheet${at}.xml`] = sheetXml(sheet);
    const links = Object.values(sheet.links ?? {}).map((link) => ['hyperlink', link]);
    files[`xl/worksheets/_rels/sheet${at}.xml.rels`] = relations(links);
  });
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
