import { writeFileSync } from 'node:fs';
import { readCatalogue } from './firestore/catalogue';
import { indexesFor } from './firestore/indexes';

void readCatalogue().then(catalogue =>
  writeFileSync(
    'firestore.indexes.json',
    `${JSON.stringify(indexesFor(catalogue), null, 2)}\n`,
  ),
);
