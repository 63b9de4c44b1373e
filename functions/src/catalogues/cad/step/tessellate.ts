import createOcct, { type OcctMesh, type OcctNode } from 'occt-import-js';
import { noop } from 'es-toolkit/function';
import type { Surface } from '../shape';
import type { ProductStructure } from './productStructure';
import type { StepFile } from './stepFile';

/** The largest gap between a surface and its triangles, as a fraction of the part's size. */
const LINEAR_DEFLECTION = 0.01;
const ANGULAR_DEFLECTION_RADIANS = 0.5;

/**
 * Makes every product definition a root that is named by its instance id. The library flattens
 * sub-assemblies and returns a transformed copy of each repetition; given roots, it returns each
 * part once, in its own coordinates. Links are redirected, so that no reference dangles.
 */
function detachProducts(
  file: StepFile,
  { definitions, links }: ProductStructure,
): void {
  const application = file.addInstance("APPLICATION_CONTEXT('')");
  const productContext = file.addInstance(
    `PRODUCT_CONTEXT('',#${application},'mechanical')`,
  );
  const definitionContext = file.addInstance(
    `PRODUCT_DEFINITION_CONTEXT('part definition',#${application},'design')`,
  );
  function formatDefinition(name: string): string {
    const product = file.addInstance(
      `PRODUCT('${name}','${name}','',(#${productContext}))`,
    );
    const formation = file.addInstance(
      `PRODUCT_DEFINITION_FORMATION('','',#${product})`,
    );
    return `PRODUCT_DEFINITION('','',#${formation},#${definitionContext})`;
  }

  const origin = file.addInstance("CARTESIAN_POINT('',(0.,0.,0.))");
  const frame = file.addInstance(`AXIS2_PLACEMENT_3D('',#${origin},$,$)`);
  const context = file.addInstance("GEOMETRIC_REPRESENTATION_CONTEXT('','',3)");
  const emptyShape = file.addInstance(
    `SHAPE_REPRESENTATION('',(#${frame}),#${context})`,
  );
  const emptyProduct = file.addInstance(formatDefinition('empty'));
  const bodies = {
    occurrences: `NEXT_ASSEMBLY_USAGE_OCCURRENCE('','','',#${emptyProduct},#${emptyProduct},$)`,
    relationships: `SHAPE_REPRESENTATION_RELATIONSHIP('','',#${emptyShape},#${emptyShape})`,
    maps: `REPRESENTATION_MAP(#${frame},#${emptyShape})`,
  };
  for (const kind of ['occurrences', 'relationships', 'maps'] as const) {
    links[kind].forEach(link => file.replaceInstance(link, bodies[kind]));
  }
  for (const definition of definitions) {
    file.replaceInstance(definition, formatDefinition(String(definition.id)));
  }
}

const toSurface = (mesh: OcctMesh): Surface => ({
  positions: new Float32Array(mesh.attributes.position.array),
  indices: new Uint32Array(mesh.index.array),
  color: mesh.color ?? mesh.brep_faces[0]?.color ?? null,
});

const listMeshIndexes = ({ meshes, children }: OcctNode): number[] => [
  ...meshes,
  ...children.flatMap(listMeshIndexes),
];

/** Returns each product definition's own surfaces in millimetres, by its instance id. */
export async function tessellateProducts(
  file: StepFile,
  structure: ProductStructure,
): Promise<Map<number, Surface[]>> {
  detachProducts(file, structure);
  // By default, the library writes its diagnostics to standard output.
  const occt = await createOcct({ print: noop, printErr: noop });
  const result = occt.ReadStepFile(file.serialize(), {
    linearUnit: 'millimeter',
    linearDeflectionType: 'bounding_box_ratio',
    linearDeflection: LINEAR_DEFLECTION,
    angularDeflection: ANGULAR_DEFLECTION_RADIANS,
  });
  if (!result.success) {
    return new Map();
  }
  return new Map(
    result.root.children.map(node => [
      Number(node.name),
      listMeshIndexes(node).map(index => toSurface(result.meshes[index]!)),
    ]),
  );
}
