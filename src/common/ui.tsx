export { adjustable } from './adjustable';
export { default as Button } from './components/Button';
export { default as ButtonRow } from './components/ButtonRow';
export { default as Card } from './components/Card';
export { default as Chip, ChipGroup } from './components/Chip';
export { default as ChoiceField } from './components/ChoiceField';
export { default as ColorCard } from './components/ColorCard';
export { default as Concealed } from './components/Concealed';
export { default as EmptyState } from './components/EmptyState';
export { default as ErrorText } from './components/ErrorText';
export { default as Field } from './components/Field';
export {
  default as FloatingPill,
  PILL_CLEARANCE
} from './components/FloatingPill';
export { default as FullScreen } from './components/FullScreen';
export { default as Icon, type IconName } from './components/Icon';
export { default as IconBadge, type Look } from './components/IconBadge';
export { default as IconButton } from './components/IconButton';
export { default as InfoButton } from './components/InfoButton';
export { default as List } from './components/List';
export { default as Overlays } from './components/Overlays';
export { default as ProgressBar } from './components/ProgressBar';
export { default as ProgressRing } from './components/ProgressRing';
export { LinkRow, Row, RowGroup, SwitchRow } from './components/Rows';
export { default as Screen } from './components/Screen';
export { default as ScrollBody } from './components/ScrollBody';
export { default as SectionTitle } from './components/SectionTitle';
export { default as Sheet } from './components/Sheet';
export { default as Skeleton } from './components/Skeleton';
export { default as TabBar } from './components/TabBar';
export { default as TabList } from './components/TabList';
export { default as Tag } from './components/Tag';
export { default as Text } from './components/Text';
export { default as TextField } from './components/TextField';
export {
  default as Touchable,
  type TouchableProps
} from './components/Touchable';
export { Curtain } from './contexts/CurtainContext';
export { ThemeProvider } from './contexts/ThemeContext';
export { useAnnouncement } from './hooks/useAnnouncement';
export { useConfirm } from './hooks/useConfirm';
export { useConfirmDiscard } from './hooks/useConfirmDiscard';
export { useDismissGuard } from './hooks/useDismissGuard';
export { useNotice } from './hooks/useNotice';
export { usePress } from './hooks/usePress';
export { useProvided } from './hooks/useProvided';
export { useSheets } from './hooks/useSheets';
export { useToast } from './hooks/useToast';
export { HUES } from './palette';
export { useTheme } from './theme';
