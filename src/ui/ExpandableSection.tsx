import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { Icon } from './Icon';
import { SectionHeader } from './SectionHeader';
import { Touchable } from './Touchable';

interface ExpandableHeaderProps {
  title: string;
  isExpanded: boolean;
  onChange: (isExpanded: boolean) => void;
}

/** The header alone, for a section whose rows are in a virtualised list. */
export function ExpandableHeader({
  title,
  isExpanded,
  onChange,
}: ExpandableHeaderProps): ReactElement {
  return (
    <Touchable
      label={title}
      aria-expanded={isExpanded}
      hitSlop={8}
      onPress={() => onChange(!isExpanded)}
    >
      <SectionHeader
        title={title}
        trailing={<Icon source={isExpanded ? ChevronUp : ChevronDown} />}
      />
    </Touchable>
  );
}

interface ExpandableSectionProps {
  title: string;
  isInitiallyExpanded?: boolean;
}

export function ExpandableSection({
  title,
  isInitiallyExpanded = false,
  children,
}: PropsWithChildren<ExpandableSectionProps>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  return (
    <>
      <ExpandableHeader title={title} isExpanded={isExpanded} onChange={setIsExpanded} />
      {isExpanded && children}
    </>
  );
}
