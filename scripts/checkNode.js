// Plain JavaScript, because it has to run on a Node that is too old for TypeScript.
import process from 'node:process';

if (parseInt(process.versions.node) < 24) {
  process.stderr.write(
    `This needs Node 24 or later and you have ${process.versions.node}: install it from nodejs.org, or run "nvm install".\n`,
  );
  process.exit(1);
}
