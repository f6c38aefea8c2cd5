/** Prints the HTML that the preview shares in place of a PDF, and measures its layout. */
module.exports = async function print(context, html) {
  const page = await context.newPage();
  await page.route('**/document', (route) =>
    route.fulfill({ body: html, contentType: 'text/html' }),
  );
  await page.goto('http://127.0.0.1/document', { timeout: 120_000 });

  const layout = await page.evaluate(() => {
    const all = (selector) => [...document.querySelectorAll(selector)];
    const overflows = (box) =>
      box.scrollHeight > box.clientHeight + 1 || box.scrollWidth > box.clientWidth + 1;
    return {
      sheets: all('.page').length,
      overflowing: all('main, .row, figure').filter(overflows).length,
      lowestPicture: Math.min(...all('.picture').map(({ clientHeight }) => clientHeight)),
    };
  });
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.close();
  return { ...layout, pdf, pdfPages: pdf.toString('latin1').match(/\/Type \/Page\b/g).length };
};
