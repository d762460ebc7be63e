// Run after `npm run build`. A journey checks the browser's bundle in the same way.
import assert from 'node:assert/strict';
import { tracesOfDevIn } from '../support/devTraces.ts';

for (const platform of ['ios', 'android'])
  assert.deepEqual(await tracesOfDevIn(`app/dist/_expo/static/js/${platform}/*.js`), []);
console.log("The phones' bundles hold no stand-in and no demo data.");
