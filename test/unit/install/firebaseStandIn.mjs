// Stands in for the Firebase CLI, with the output of firebase-tools 14.27.
// Its first argument names a JSON file that holds its secrets and records its calls.
import { readFileSync, writeFileSync } from 'node:fs';

const [stateFile, ...args] = process.argv.slice(2);
const [command, secretName] = args;
const state = JSON.parse(readFileSync(stateFile, 'utf8'));
state.calls.push({ args, cwd: process.cwd() });

function failWithStatus(status) {
  console.log(`\nError: Request to URL had HTTP Error: ${status}, MESSAGE`);
  process.exitCode = 1;
}

if (command === state.failingCommand) {
  failWithStatus(403);
} else if (command === 'functions:secrets:access') {
  if (secretName in state.secrets) {
    console.log(state.secrets[secretName]);
  } else {
    failWithStatus(404);
  }
} else if (command === 'functions:secrets:set') {
  state.secrets[secretName] = readFileSync(0, 'utf8');
  console.log('Created a new secret version');
} else {
  console.log('Deploy complete!');
}
writeFileSync(stateFile, JSON.stringify(state));
