import { buildSingleFile } from './single-file';

const [entry, outfile] = process.argv.slice(2);
if (!entry || !outfile) throw new Error('Usage: build.ts ENTRY OUTFILE');

void buildSingleFile(entry, outfile).then(() => console.log(`Built ${outfile}`));
