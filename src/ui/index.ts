export * from './tokens';
export { layout, useIsWide } from './layout';

export { Avatar } from './primitives/Avatar';
export { BrandMark } from './primitives/BrandMark';
export { Button, type Action } from './primitives/Button';
export { Chip } from './primitives/Chip';
export { ChipRow } from './primitives/ChipRow';
export type { Choice } from './primitives/Choice';
export { Gradient } from './primitives/Gradient';
export { Icon } from './primitives/Icon';
export { IconButton } from './primitives/IconButton';
export { IconWell } from './primitives/IconWell';
export { IdTag } from './primitives/IdTag';
export { Notice } from './primitives/Notice';
export { Pill, type PillProps } from './primitives/Pill';
export { ProgressBar } from './primitives/ProgressBar';
export { SectionHeading } from './primitives/SectionHeading';
export { Text } from './primitives/Text';
export { Touchable } from './primitives/Touchable';

export { Card, Divider } from './cards/Card';
export { FactBoxes, type Fact } from './cards/FactBoxes';
export { LogCard } from './cards/LogCard';
export { RowCard } from './cards/RowCard';
export { StripCard } from './cards/StripCard';
export { TileGrid, type Tile } from './cards/TileGrid';
export { ValueRows, type ValueRow } from './cards/ValueRows';
