import fc from 'fast-check';
import { expect, test } from 'vitest';
import { layOutMap, NODE_SIZE } from '@models/decisionMaps/MapLayout';
import { createChain, createGraph } from '../../support/mapGraphs';

test('answers with the same target share one link', () => {
  const { links } = layOutMap(createGraph({ 1: [2, 2], 2: [] }), '1');

  expect(links).toMatchObject([{ label: 'Answer 1 / Answer 2' }]);
});

test('a large map is cut off at a collapsed node, from which it continues', () => {
  const graph = createChain(500);
  const collapsed = layOutMap(graph, '1').nodes.filter(
    ({ isCollapsed }) => isCollapsed,
  );
  const nextIds = layOutMap(graph, '51').nodes.map(({ node }) => node.id);

  expect(collapsed).toMatchObject([{ node: { id: '51' } }]);
  expect(nextIds).toContain('52');
});

test('every node and link of a small draft is inside the drawing, and no nodes overlap', () => {
  const targetLists = fc.array(
    fc.array(fc.integer({ min: 1, max: 9 }), { maxLength: 4 }),
    {
      minLength: 1,
      maxLength: 8,
    },
  );
  fc.assert(
    fc.property(targetLists, lists => {
      const graph = createGraph(
        Object.fromEntries(lists.map((list, index) => [index + 1, list])),
      );
      const { nodes, links, width, height } = layOutMap(graph, '1');
      const outside = [
        ...nodes,
        ...links,
        ...links.flatMap(({ points }) => points),
      ].filter(({ x, y }) => !(x >= 0 && x <= width && y >= 0 && y <= height));
      const overlapping = nodes.filter(a =>
        nodes.some(
          b =>
            a !== b &&
            Math.abs(a.x - b.x) < NODE_SIZE.width &&
            Math.abs(a.y - b.y) < NODE_SIZE.height,
        ),
      );

      expect(nodes).toHaveLength(lists.length);
      expect([...outside, ...overlapping]).toEqual([]);
    }),
    { seed: 7, numRuns: 200 },
  );
});
