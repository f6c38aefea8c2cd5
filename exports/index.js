import pdfReport from './pdfReport';
import photoLedger from './photoLedger';
import photosAndData from './photosAndData';

/**
 * Every export format. `write(job, tools)` resolves to the finished file's uri. The job holds the
 * photos' `entries`, oldest first, and the user's `details`; store/exportTools.js has the tools.
 */
export default [pdfReport, photoLedger, photosAndData];
