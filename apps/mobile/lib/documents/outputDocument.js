import { printToFileAsync } from 'expo-print';
import { saveFile } from '../files';
import { consumeFile } from '../media/consumeFile';

const A4_SIZES_PT = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

/** Prints the document to a PDF and opens the share sheet. */
export async function outputDocument({ title, html, orientation, marginPt }) {
  // iOS takes its margins from this option, and Android from the document's @page rule.
  const margins = { top: marginPt, right: marginPt, bottom: marginPt, left: marginPt };
  // Without `textZoom`, Android scales the document's text by the device's font size.
  const { uri } = await printToFileAsync({
    html,
    margins,
    textZoom: 100,
    ...A4_SIZES_PT[orientation],
  });
  await saveFile({
    name: `${title}.pdf`,
    mime: 'application/pdf',
    content: await consumeFile(uri),
  });
}
