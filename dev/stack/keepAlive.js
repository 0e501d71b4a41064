// The script of `firebase emulators:exec`. It ends when the process that started the CLI closes
// stdin or dies, so the emulators always shut down cleanly and export their data.
import { writeFileSync } from 'node:fs';

writeFileSync(process.env.CALLBOARD_READY_FILE, '');
process.stdin.resume();
