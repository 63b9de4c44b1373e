import { Matrix4, Vector3 } from 'three';
import type { StepEntity, StepFile } from './stepFile';
import type { StepValue } from './stepSyntax';

const MILLIMETRES_PER_METRE = 1000;
const SI_PREFIXES: Record<string, number> = {
  KILO: 1e3,
  DECI: 1e-1,
  CENTI: 1e-2,
  MILLI: 1e-3,
  MICRO: 1e-6,
  NANO: 1e-9,
};

/** An AXIS2_PLACEMENT_3D, and the representation whose length unit it uses. */
export interface Frame {
  placement: StepEntity;
  representation: StepEntity;
}

function getUnitMillimetres(file: StepFile, { records }: StepEntity): number {
  const conversion = records.get('CONVERSION_BASED_UNIT');
  if (conversion) {
    const [factor, baseUnit] = file.resolve(conversion[1]).parameters;
    return Number(factor) * getUnitMillimetres(file, file.resolve(baseUnit));
  }
  const prefix = String(records.get('SI_UNIT')?.[0]);
  return (SI_PREFIXES[prefix] ?? 1) * MILLIMETRES_PER_METRE;
}

function getLengthScale(file: StepFile, representation: StepEntity): number {
  const { records } = file.resolve(representation.parameters[2]);
  const lengthUnit = file
    .resolveAll(records.get('GLOBAL_UNIT_ASSIGNED_CONTEXT')?.[0])
    .find(unit => unit.records.has('LENGTH_UNIT'));
  return lengthUnit ? getUnitMillimetres(file, lengthUnit) : 1;
}

const readVector = (file: StepFile, reference?: StepValue): Vector3 =>
  new Vector3().fromArray(file.resolve(reference).parameters[1] as number[]);

function readFrame(
  file: StepFile,
  { placement, representation }: Frame,
): Matrix4 {
  const parameters = placement.records.get('AXIS2_PLACEMENT_3D');
  if (!parameters) {
    throw new Error(
      `STEP placement #${placement.id} is of an unsupported type.`,
    );
  }
  const [, location, axis, refDirection] = parameters;
  const z = axis ? readVector(file, axis).normalize() : new Vector3(0, 0, 1);
  const defaultX =
    Math.abs(z.x) === 1 ? new Vector3(0, 1, 0) : new Vector3(1, 0, 0);
  const x = (refDirection ? readVector(file, refDirection) : defaultX)
    .projectOnPlane(z)
    .normalize();
  const scale = getLengthScale(file, representation);
  return new Matrix4()
    .makeBasis(x, z.clone().cross(x), z)
    .setPosition(readVector(file, location).multiplyScalar(scale));
}

/** The transform, in millimetres, that moves `origin` onto `target`. */
export const computeTransform = (
  file: StepFile,
  origin: Frame,
  target: Frame,
): Matrix4 =>
  readFrame(file, target).multiply(readFrame(file, origin).invert());
