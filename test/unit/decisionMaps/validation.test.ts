import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findMapProblems } from '@models/decisionMaps/MapValidation';
import { createChain, createGraph } from '../../support/mapGraphs';

const findProblems = links => findMapProblems(createGraph(links));

test('a loop that has a way out is valid', () => {
  expect(findProblems({ 1: [2], 2: [1, 3], 3: [] })).toEqual([]);
});

test('a dangling link is named by its node and answer', () => {
  expect(findProblems({ 1: [2, 9], 2: [] })).toEqual([
    { kind: 'danglingLink', nodeId: '1', label: 'Answer 2' },
  ]);
});

test('nodes that only unreachable nodes link to are unreachable', () => {
  expect(findProblems({ 1: [], 2: [3], 3: [] })).toEqual([
    { kind: 'unreachable', nodeId: '2' },
    { kind: 'unreachable', nodeId: '3' },
  ]);
});

test('a closed loop is named without the nodes that lead into it', () => {
  expect(findProblems({ 1: [2, 5], 2: [3], 3: [4], 4: [3], 5: [] })).toEqual([
    { kind: 'closedLoop', nodeId: '3', loopIds: ['3', '4'] },
  ]);
});

test('separate closed loops are reported separately', () => {
  expect(findProblems({ 1: [2, 3], 2: [2], 3: [4], 4: [3] })).toMatchObject([
    { loopIds: ['2'] },
    { loopIds: ['3', '4'] },
  ]);
});

test('a loop whose only way out is dangling is reported once', () => {
  expect(findProblems({ 1: [2], 2: [1, 9] })).toMatchObject([
    { kind: 'danglingLink' },
  ]);
});

test('a node without answers or an outcome is blank', () => {
  const graph = createGraph({ 1: [2], 2: [] });
  graph.nodes[1]!.outcome = null;

  expect(findMapProblems(graph)).toEqual([{ kind: 'blank', nodeId: '2' }]);
});

test('a chain of 500 nodes is valid', () => {
  expect(findMapProblems(createChain(500))).toEqual([]);
});

test('a map is valid exactly if every node is on a path from the start to an outcome', () => {
  const targetLists = fc.array(
    fc.array(fc.integer({ min: 1, max: 4 }), { maxLength: 3 }),
    {
      minLength: 3,
      maxLength: 4,
    },
  );
  fc.assert(
    fc.property(targetLists, lists => {
      const links = Object.fromEntries(
        lists.map((list, index) => [index + 1, list]),
      );
      const ids = Object.keys(links).map(Number);
      const hasPath = (from, to, depth = ids.length) =>
        from === to ||
        (depth > 0 &&
          (links[from] ?? []).some(next => hasPath(next, to, depth - 1)));
      const expected =
        lists.flat().every(id => id in links) &&
        ids.every(
          id =>
            hasPath(1, id) &&
            ids.some(end => links[end]!.length === 0 && hasPath(id, end)),
        );

      expect(findProblems(links).length === 0).toBe(expected);
    }),
    { seed: 7, numRuns: 3000 },
  );
});
