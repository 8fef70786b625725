/** A real PDF with one line of text on each page, padded to exactly `size` bytes if that is given. */
export function pdfOf(pages, size?) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, index) => `${4 + 2 * index} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Times-Roman >>',
    ...pages.flatMap((text, index) => [
      `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F 3 0 R >> >> /Contents ${5 + 2 * index} 0 R >>`,
      stream(`BT /F 28 Tf 72 740 Td (${text}) Tj ET`),
    ]),
  ];
  const padding = size ? size - assemble([...objects, stream('')]).length : 0;
  return Buffer.from(assemble([...objects, stream('x'.repeat(padding))]), 'latin1');
}

const tenDigits = (number) => String(number).padStart(10, '0');
const stream = (data) => `<< /Length ${tenDigits(data.length)} >>\nstream\n${data}\nendstream`;

function assemble(objects) {
  let body = '%PDF-1.4\n';
  let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    table += `${tenDigits(body.length)} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  return `${body}${table}trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${tenDigits(body.length)}\n%%EOF\n`;
}
