import type { Triple } from '@models/catalogues/CatalogueMesh';
import {
  type Design,
  listFaces,
  type Placement,
  type Prism,
} from './cadDesign';

/** Ways in which CAD systems state the same assembly. */
export interface StepDialect {
  unit?: 'millimetre' | 'metre' | 'inch';
  placement?: 'relationship' | 'reversedRelationship' | 'mappedItem';
}

/** Instance names, such as "#12". */
type WrittenProduct = Record<
  'definition' | 'representation' | 'origin',
  string
>;

const MILLIMETRES_PER_UNIT = { millimetre: 1, metre: 1000, inch: 25.4 };

const formatReals = (values: number[]): string =>
  values.map(value => value.toFixed(9)).join(',');

const quote = (text: string): string => `'${text.replaceAll("'", "''")}'`;

/** A face's normal and the direction of its first edge. */
function computeFaceAxes([a, b, c]: Triple[]): [Triple, Triple] {
  const [ux, uy, uz] = b!.map((value, axis) => value - a![axis]!) as Triple;
  const [vx, vy, vz] = c!.map((value, axis) => value - a![axis]!) as Triple;
  return [
    [uy * vz - uz * vy, uz * vx - ux * vz, ux * vy - uy * vx],
    [ux, uy, uz],
  ];
}

class StepWriter {
  readonly instances: string[] = [];
  private readonly products = new Map<Design, WrittenProduct>();
  private readonly application = this.add("APPLICATION_CONTEXT('design')");
  private readonly context: string;

  constructor(private readonly dialect: Required<StepDialect>) {
    const angleUnit = this.add(
      '(NAMED_UNIT(*)PLANE_ANGLE_UNIT()SI_UNIT($,.RADIAN.))',
    );
    this.context = this.add(
      `(GEOMETRIC_REPRESENTATION_CONTEXT(3)GLOBAL_UNIT_ASSIGNED_CONTEXT((${this.addLengthUnit()},${angleUnit}))REPRESENTATION_CONTEXT('',''))`,
    );
  }

  addProduct(design: Design): WrittenProduct {
    const product = this.products.get(design) ?? this.addNewProduct(design);
    this.products.set(design, product);
    return product;
  }

  private add(body: string): string {
    const name = `#${this.instances.length + 1}`;
    this.instances.push(`${name}=${body};`);
    return name;
  }

  /** Adds each of `bodies`, with `@` standing for the previous one. Returns the last. */
  private addChain(...bodies: string[]): string {
    return bodies.reduce(
      (name, body) => this.add(body.replace('@', name)),
      '@',
    );
  }

  private addLengthUnit(): string {
    const { unit } = this.dialect;
    const prefix = unit === 'metre' ? '$' : '.MILLI.';
    const siUnit = `(LENGTH_UNIT()NAMED_UNIT(*)SI_UNIT(${prefix},.METRE.))`;
    if (unit !== 'inch') {
      return this.add(siUnit);
    }
    const exponents = this.add('DIMENSIONAL_EXPONENTS(1.,0.,0.,0.,0.,0.,0.)');
    return this.addChain(
      siUnit,
      'LENGTH_MEASURE_WITH_UNIT(LENGTH_MEASURE(25.4),@)',
      `(CONVERSION_BASED_UNIT('INCH',@)LENGTH_UNIT()NAMED_UNIT(${exponents}))`,
    );
  }

  private addPoint(point: Triple): string {
    const scale = MILLIMETRES_PER_UNIT[this.dialect.unit];
    const coordinates = formatReals(point.map(value => value / scale));
    return this.add(`CARTESIAN_POINT('',(${coordinates}))`);
  }

  private addFrame(
    position: Triple,
    zAxis: Triple,
    xAxis: Triple = [1, 0, 0],
  ): string {
    const axes = [zAxis, xAxis].map(axis =>
      this.add(`DIRECTION('',(${formatReals(axis)}))`),
    );
    return this.add(
      `AXIS2_PLACEMENT_3D('',${this.addPoint(position)},${axes})`,
    );
  }

  private addSolid(prism: Prism, color?: Triple): string {
    const faces = listFaces(prism);
    const points = new Map(
      [...new Set(faces.flat())].map(each => [each, this.addPoint(each)]),
    );
    const faceNames = faces.map(corners => {
      const frame = this.addFrame(corners[0]!, ...computeFaceAxes(corners));
      const plane = this.add(`PLANE('',${frame})`);
      return this.addChain(
        `POLY_LOOP('',(${corners.map(corner => points.get(corner))}))`,
        "FACE_OUTER_BOUND('',@,.T.)",
        `FACE_SURFACE('',(@),${plane},.T.)`,
      );
    });
    const solid = this.addChain(
      `CLOSED_SHELL('',(${faceNames}))`,
      "FACETED_BREP('',@)",
    );
    if (color) {
      this.addChain(
        `COLOUR_RGB('',${formatReals(color)})`,
        "FILL_AREA_STYLE_COLOUR('',@)",
        "FILL_AREA_STYLE('',(@))",
        'SURFACE_STYLE_FILL_AREA(@)',
        "SURFACE_SIDE_STYLE('',(@))",
        'SURFACE_STYLE_USAGE(.BOTH.,@)',
        'PRESENTATION_STYLE_ASSIGNMENT((@))',
        `STYLED_ITEM('',(@),${solid})`,
        `MECHANICAL_DESIGN_GEOMETRIC_PRESENTATION_REPRESENTATION('',(@),${this.context})`,
      );
    }
    return solid;
  }

  private addDefinition({ name, number = name }: Design): string {
    const context = this.add(
      `PRODUCT_DEFINITION_CONTEXT('part definition',${this.application},'design')`,
    );
    const productContext = this.add(
      `PRODUCT_CONTEXT('',${this.application},'mechanical')`,
    );
    return this.addChain(
      `PRODUCT(${quote(number)},${quote(name)},'',(${productContext}))`,
      "PRODUCT_DEFINITION_FORMATION('','',@)",
      `PRODUCT_DEFINITION('design','',@,${context})`,
    );
  }

  /** Returns the item that places the child in its parent's representation. */
  private addPlacementItem({ design, position, tilt }: Placement): string {
    const frame = this.addFrame(position, [0, -Math.sin(tilt), Math.cos(tilt)]);
    if (this.dialect.placement !== 'mappedItem') {
      return frame;
    }
    const { origin, representation } = this.addProduct(design);
    return this.addChain(
      `REPRESENTATION_MAP(${origin},${representation})`,
      `MAPPED_ITEM('',@,${frame})`,
    );
  }

  private addUsage(
    parent: WrittenProduct,
    child: WrittenProduct,
    item: string,
  ): void {
    const shape = this.addChain(
      `NEXT_ASSEMBLY_USAGE_OCCURRENCE('','','',${parent.definition},${child.definition},$)`,
      "PRODUCT_DEFINITION_SHAPE('','',@)",
    );
    if (this.dialect.placement === 'mappedItem') {
      return;
    }
    const frames = [child.origin, item];
    const representations = [child.representation, parent.representation];
    if (this.dialect.placement === 'reversedRelationship') {
      frames.reverse();
      representations.reverse();
    }
    this.addChain(
      `ITEM_DEFINED_TRANSFORMATION('','',${frames})`,
      `(REPRESENTATION_RELATIONSHIP('','',${representations})REPRESENTATION_RELATIONSHIP_WITH_TRANSFORMATION(@)SHAPE_REPRESENTATION_RELATIONSHIP())`,
      `CONTEXT_DEPENDENT_SHAPE_REPRESENTATION(@,${shape})`,
    );
  }

  private addNewProduct(design: Design): WrittenProduct {
    const { solids = [], children = [], color } = design;
    const definition = this.addDefinition(design);
    const origin = this.addFrame([0, 0, 0], [0, 0, 1]);
    const placementItems = children.map(child => this.addPlacementItem(child));
    const items = [
      origin,
      ...placementItems,
      ...solids.map(solid => this.addSolid(solid, color)),
    ];
    const representation = this.add(
      `SHAPE_REPRESENTATION('',(${items}),${this.context})`,
    );
    this.addChain(
      `PRODUCT_DEFINITION_SHAPE('','',${definition})`,
      `SHAPE_DEFINITION_REPRESENTATION(@,${representation})`,
    );
    const product = { definition, representation, origin };
    children.forEach((child, index) =>
      this.addUsage(
        product,
        this.addProduct(child.design),
        placementItems[index]!,
      ),
    );
    return product;
  }
}

/** Writes an AP214 file of faceted solids. */
export function writeStep(
  design: Design,
  { unit = 'millimetre', placement = 'relationship' }: StepDialect = {},
): Buffer {
  const writer = new StepWriter({ unit, placement });
  writer.addProduct(design);
  return Buffer.from(
    [
      'ISO-10303-21;',
      'HEADER;',
      "FILE_DESCRIPTION((''),'2;1');",
      "FILE_NAME('','',(''),(''),'','','');",
      "FILE_SCHEMA(('AUTOMOTIVE_DESIGN'));",
      'ENDSEC;',
      'DATA;',
      ...writer.instances,
      'ENDSEC;',
      'END-ISO-10303-21;\n',
    ].join('\n'),
  );
}
