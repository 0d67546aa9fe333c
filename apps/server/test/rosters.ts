import { contract } from '@fieldday/core';
import escapeHtml from 'escape-html';
import { zipOf } from './tracks';

const { rosterFiles } = contract;

const send =
  (route) =>
  (staff, { id }, file, query = {}) =>
    staff.call(route, { params: { id }, query, body: Buffer.from(file) });

export const previewRoster = send(rosterFiles.preview);
export const importRoster = send(rosterFiles.import);
export const exportRoster = async (staff, { id }) =>
  (await staff.call(rosterFiles.export, { params: { id } })).text();

/** A roster of fictional people, every fourth a junior. */
export function longRoster(length, domain = 'example.org') {
  const rows = Array.from({ length }, (_, index) => {
    const [n, isJunior] = [index + 1, index % 4 === 3];
    const [born, team] = isJunior ? [new Date().getFullYear() - 10, 'Under 12'] : [1990, 'Seniors'];
    return `Player,Example ${n},player${n}@${domain},+44 7700 900${n},${born}-03-14,${team},Contact ${n},0123 ${n}`;
  });
  return ['First name,Last name,Email,Mobile,Birthday,Team,Emergency contact,Emergency phone', ...rows].join(
    '\n',
  );
}

function cellXml(value, address) {
  if (value instanceof Date)
    return `<c r="${address}" s="1"><v>${value.getTime() / 86_400_000 + 25_569}</v></c>`;
  if (typeof value === 'number') return `<c r="${address}"><v>${value}</v></c>`;
  return `<c r="${address}" t="inlineStr"><is><t>${escapeHtml(value)}</t></is></c>`;
}

const rowXml = (cells, index) =>
  `<row r="${index + 1}">${cells.map((cell, column) => cellXml(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;

/** An xlsx file of sheets by name, whose cells are text, numbers and dates. `parts` replaces or adds files in it. */
export function workbook(sheets, parts = {}) {
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (xml) =>
    Object.keys(sheets)
      .map((name, index) => xml(index + 1, name))
      .join('');
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>${each((n, name) => `<sheet name="${name}" sheetId="${n}" r:id="s${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships><Relationship Id="styles" Type="${office}/styles" Target="styles.xml"/>${each((n) => `<Relationship Id="s${n}" Type="${office}/worksheet" Target="worksheets/sheet${n}.xml"/>`)}</Relationships>`,
    'xl/styles.xml': '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [
        `xl/worksheets/sheet${index + 1}.xml`,
        `<worksheet><sheetData>${rows.map(rowXml).join('')}</sheetData></worksheet>`,
      ]),
    ),
    ...parts,
  });
}
