import { Fragment, useState } from 'react';
import { Pressable } from 'react-native';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';
import { Icon } from '../graphics/Icon';
import { Text } from '../text/Text';

function FaqEntry({ entry: { question, answer }, isExpandedByDefault }) {
  const [isExpandedByUser, setIsExpandedByUser] = useState(null);
  const isExpanded = isExpandedByUser ?? isExpandedByDefault;

  return (
    <>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpandedByUser(!isExpanded)}
        className="min-h-[52px] flex-row items-center gap-3 px-5 py-3 active:opacity-60"
      >
        <Text weight={isExpanded ? 'semibold' : 'medium'} className="flex-1">
          {question}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textSecondary" />
      </Pressable>
      {isExpanded ? (
        <Text color="textSecondary" className="px-5 pb-4">
          {answer}
        </Text>
      ) : null}
    </>
  );
}

export function FaqCard({ entries, isFirstExpanded = false }) {
  return (
    <Card padding="listRows">
      {entries.map((entry, index) => (
        <Fragment key={entry.id}>
          {index > 0 ? <Divider className="mx-5" /> : null}
          <FaqEntry entry={entry} isExpandedByDefault={isFirstExpanded && index === 0} />
        </Fragment>
      ))}
    </Card>
  );
}
