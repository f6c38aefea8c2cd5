/** Fills in the custom text and a six-row board with the most that each field takes. */
module.exports = async function typeLongestTexts(phone, letters) {
  async function fillEveryField() {
    for (const field of await phone.page.getByRole('textbox').all())
      await field.fill(letters.repeat(60));
  }
  await phone.tap('Template: Standard');
  await phone.choose('Pro');
  await fillEveryField();
  await phone.tap('Done', 'Projects', 'New project', 'Add a row', 'Add a row');
  await fillEveryField();
  await phone.tap('Save');
  await phone.stamp.click();
  await phone.choose('During');
  await fillEveryField();
  await phone.tap('Done');
};
