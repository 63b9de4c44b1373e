export { useFontScale } from './fontScale';
export * from './tokens';
export { layout, useIsDesktop, useIsWide } from './layout';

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
export { useAnnouncement } from './primitives/useAnnouncement';

export { Card, Divider } from './cards/Card';
export { FactBoxes, type Fact } from './cards/FactBoxes';
export { LogCard } from './cards/LogCard';
export { MenuCard, type MenuItem } from './cards/MenuCard';
export { RowCard, RowCardGroup } from './cards/RowCard';
export { StripCard } from './cards/StripCard';
export { TileGrid, type Tile } from './cards/TileGrid';
export { ValueRows, type ValueRow } from './cards/ValueRows';

export { FormCard } from './frames/FormCard';
export { FormFrame } from './frames/FormFrame';
export {
  BarFrame,
  DetailFrame,
  ListFrame,
  type FrameProps,
} from './frames/Frame';
export { FrameContext } from './frames/FrameContext';
export { LaunchView } from './frames/LaunchView';
export { PinnedArea } from './frames/PinnedArea';
export { RecordCard } from './frames/RecordCard';
export { Sidebar } from './frames/Sidebar';
export { SignInFrame } from './frames/SignInFrame';
export { SplitView } from './frames/SplitView';
export { SummaryCard, type Figure } from './frames/SummaryCard';

export { ListCell } from './states/ListCell';
export {
  PagedList,
  type PagedItems,
  type PagedListRef,
} from './states/PagedList';
export {
  EmptyState,
  ErrorState,
  LoadingState,
  OfflineState,
  type EmptyStateProps,
} from './states/PageStates';
export { ReconnectingBanner } from './states/ReconnectingBanner';

export { ChoiceDialog, MultiChoiceDialog } from './dialogs/ChoiceDialog';
export { ChoiceRow } from './dialogs/ChoiceRow';
export { Dialog } from './dialogs/Dialog';
export {
  ConfirmDialog,
  ErrorDialog,
  SuccessDialog,
} from './dialogs/MessageDialogs';
export { PromptDialog } from './dialogs/PromptDialog';

export { ChipsField, MultiChipsField } from './fields/ChipsField';
export { Field, FieldError } from './fields/Field';
export { FieldRow } from './fields/FieldRow';
export * from './fields/FormFields';
export { DateField, TimeField } from './fields/MomentFields';
export { PickerButton, type PickerProps } from './fields/PickerButton';
export { SearchField } from './fields/SearchField';
export { SelectField } from './fields/SelectField';
export { TextBox } from './fields/TextBox';
export { TextField } from './fields/TextField';
export { Checkbox, SwitchRow } from './fields/Toggles';
