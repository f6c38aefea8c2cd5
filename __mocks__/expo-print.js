import { writeFile } from '../__tests__/support/phone';

/** The pretend PDF is the paper's size, Letter unless told, and then the HTML. */
export async function printToFileAsync({ html, width = 612, height = 792 }) {
  return {
    uri: writeFile('file:///cache/Print/1.pdf', Buffer.from(`${width}x${height}\n${html}`)),
  };
}
