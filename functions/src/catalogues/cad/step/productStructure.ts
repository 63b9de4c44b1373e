import { memoize } from 'es-toolkit/function';
import { Matrix4 } from 'three';
import { computeTransform } from './placements';
import type { StepEntity, StepFile } from './stepFile';

/** One use of a product definition in another. */
interface Usage {
  parent: StepEntity;
  child: StepEntity;
  matrix: Matrix4;
}

export interface ProductStructure {
  definitions: StepEntity[];
  usages: Usage[];
  /** The instances that link a child to its parent, by kind. */
  links: Record<'occurrences' | 'relationships' | 'maps', StepEntity[]>;
}

/** The product definition of each shape representation. */
type Owners = Map<StepEntity, StepEntity>;

const TRANSFORMED = 'REPRESENTATION_RELATIONSHIP_WITH_TRANSFORMATION';

/** What a PRODUCT_DEFINITION_SHAPE describes: a definition, or an occurrence. */
const getShapeSubject = (file: StepFile, shape: StepEntity): StepEntity =>
  file.resolve(shape.parameters[2]);

const getRelatedRepresentations = (
  file: StepFile,
  { parameters }: StepEntity,
): [StepEntity, StepEntity] => [
  file.resolve(parameters[2]),
  file.resolve(parameters[3]),
];

function findOwners(file: StepFile, definitions: Set<StepEntity>): Owners {
  const owners: Owners = new Map();
  for (const link of file.findAll('SHAPE_DEFINITION_REPRESENTATION')) {
    const [shape, representation] = file.resolveAll(link.parameters);
    const subject = shape && getShapeSubject(file, shape);
    if (subject && representation && definitions.has(subject)) {
      owners.set(representation, subject);
    }
  }
  // Many writers put the solids in a second representation, related to the product's own.
  for (const link of file.findAll('SHAPE_REPRESENTATION_RELATIONSHIP')) {
    const related = file.resolveAll(link.parameters);
    const owner = related.map(each => owners.get(each)).find(Boolean);
    const unowned = related.find(each => !owners.has(each));
    if (owner && unowned) {
      owners.set(unowned, owner);
    }
  }
  return owners;
}

/** The representation relationship that places each occurrence. */
const findPlacements = (file: StepFile): Map<StepEntity, StepEntity> =>
  new Map(
    file
      .findAll('CONTEXT_DEPENDENT_SHAPE_REPRESENTATION')
      .map(({ parameters: [relationship, shape] }) => [
        getShapeSubject(file, file.resolve(shape)),
        file.resolve(relationship),
      ]),
  );

/** Usages that a parent's representation states as MAPPED_ITEMs, the older of the two methods. */
function findMappedUsages(
  file: StepFile,
  owners: Owners,
): (Usage & { map: StepEntity })[] {
  return [...owners].flatMap(([representation, parent]) =>
    file.resolveAll(representation.parameters[1]).flatMap(({ records }) => {
      const [, source, target] = records.get('MAPPED_ITEM') ?? [];
      if (!source) {
        return [];
      }
      const map = file.resolve(source);
      const origin = {
        placement: file.resolve(map.parameters[0]),
        representation: file.resolve(map.parameters[1]),
      };
      const child = owners.get(origin.representation);
      if (!child || child === parent) {
        return [];
      }
      const matrix = computeTransform(file, origin, {
        placement: file.resolve(target),
        representation,
      });
      return { parent, child, matrix, map };
    }),
  );
}

export function readProductStructure(file: StepFile): ProductStructure {
  const definitions = file.findAll(
    'PRODUCT_DEFINITION',
    'PRODUCT_DEFINITION_WITH_ASSOCIATED_DOCUMENTS',
  );
  const occurrences = file.findAll('NEXT_ASSEMBLY_USAGE_OCCURRENCE');
  const owners = findOwners(file, new Set(definitions));
  const placements = findPlacements(file);
  const mappedUsages = findMappedUsages(file, owners);
  const mappedPairs = new Set(
    mappedUsages.map(({ parent, child }) => `${parent.id}/${child.id}`),
  );
  const getItems = memoize(
    ({ parameters }: StepEntity) => new Set(file.resolveAll(parameters[1])),
  );

  /** Some writers swap the two representations, and some the two placements. */
  function readMatrix(relationship: StepEntity, child: StepEntity): Matrix4 {
    const [first, second] = getRelatedRepresentations(file, relationship);
    const operator = file.resolve(relationship.records.get(TRANSFORMED)?.[0]);
    let origin = file.resolve(operator.parameters[2]);
    let target = file.resolve(operator.parameters[3]);
    if (!getItems(first).has(origin) && getItems(first).has(target)) {
      [origin, target] = [target, origin];
    }
    const matrix = computeTransform(
      file,
      { placement: origin, representation: first },
      { placement: target, representation: second },
    );
    return owners.get(second) === child ? matrix.invert() : matrix;
  }

  function readUsage(occurrence: StepEntity): Usage[] {
    const parent = file.resolve(occurrence.parameters[3]);
    const child = file.resolve(occurrence.parameters[4]);
    if (mappedPairs.has(`${parent.id}/${child.id}`)) {
      return [];
    }
    const relationship = placements.get(occurrence);
    const matrix = relationship?.records.has(TRANSFORMED)
      ? readMatrix(relationship, child)
      : new Matrix4();
    return [{ parent, child, matrix }];
  }

  return {
    definitions,
    usages: [...occurrences.flatMap(readUsage), ...mappedUsages],
    links: {
      occurrences,
      relationships: occurrences.flatMap(each => placements.get(each) ?? []),
      maps: mappedUsages.map(({ map }) => map),
    },
  };
}
