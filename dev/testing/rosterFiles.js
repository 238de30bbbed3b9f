import { strToU8, zipSync } from 'fflate';

const MILLISECONDS_PER_DAY = 86_400_000;
const UNIX_EPOCH_SERIAL = 25_569;
const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES_XML = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';

function buildCellXml(value, address) {
    if (value instanceof Date) {
        return `<c r="${address}" s="1"><v>${value.getTime() / MILLISECONDS_PER_DAY + UNIX_EPOCH_SERIAL}</v></c>`;
    }
    return typeof value === 'number'
        ? `<c r="${address}"><v>${value}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${value}</t></is></c>`;
}

function buildSheetXml(rows) {
    const rowElements = rows.map((row, rowIndex) => {
        const cells = row.map((value, index) =>
            buildCellXml(value, `${String.fromCharCode(65 + index)}${rowIndex + 1}`),
        );
        return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
    });
    return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Returns the bytes of a minimal .xlsx file. A row has at most 26 cells; `extraFiles` maps paths to bytes. */
export function buildWorkbook(rowsBySheetName, extraFiles = {}) {
    const names = Object.keys(rowsBySheetName);
    const sheetElements = names.map((name, id) => `<sheet name="${name}" sheetId="${id + 1}" r:id="rId${id}"/>`);
    const relationships = names.map(
        (_, id) => `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/${id}.xml"/>`,
    );
    const texts = [
        ['xl/workbook.xml', `<workbook><sheets>${sheetElements.join('')}</sheets></workbook>`],
        ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
        ['xl/styles.xml', STYLES_XML],
        ...names.map((name, id) => [`xl/worksheets/${id}.xml`, buildSheetXml(rowsBySheetName[name])]),
    ];
    return zipSync({ ...Object.fromEntries(texts.map(([path, text]) => [path, strToU8(text)])), ...extraFiles });
}

export function encodeText(text) {
    return strToU8(text);
}
