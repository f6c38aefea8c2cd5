const { test: base, expect: baseExpect } = require('@playwright/test');
const { servePreview } = require('./browser');
const Phone = require('./Phone');

/** Each test gets a `phone` of its own, and fails if anything logs an error. */
const test = base.extend({
  async phone({ page }, provide) {
    const server = await servePreview();
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    await provide(new Phone(page, server.url));
    await page.close();
    server.close();
    expect(errors).toEqual([]);
  },
});

const expect = baseExpect.extend({
  /** In a browser, view-shot rounds a view up to whole points, which adds up to 2 px. */
  toHaveSize({ width, height }, wantedWidth, wantedHeight) {
    return {
      pass: Math.abs(width - wantedWidth) <= 2 && Math.abs(height - wantedHeight) <= 2,
      message: () => `Expected ${wantedWidth} × ${wantedHeight}, but it is ${width} × ${height}`,
    };
  },
});

module.exports = { test, expect };
