import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextButton } from '../../../components/buttons/TextButton';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Footnote } from '../../../components/text/Footnote';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAddCaseNoteMutation } from '../../../services/operatorApi';
import { NoteSheet } from '../NoteSheet';
import { createTextFinder } from './createTextFinder';

/** What an operator wrote on a case: a note, or the reason for its outcome. */
export function NoteCard({ title, text, authorEmail, createdAt }) {
  const { t } = useTranslation();
  const time = useFormatters().formatRelativeDateTime(createdAt);
  return (
    <Card className="gap-1">
      {title ? <Text variant="row">{title}</Text> : null}
      {text ? <Text>{text}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {authorEmail ? t('operator.audit.author', { time, operatorEmail: authorEmail }) : time}
      </Text>
    </Card>
  );
}

export function CaseNotes({ caseQuery }) {
  const { t } = useTranslation();
  const { id, notes } = caseQuery.currentData;
  const [addCaseNote] = useAddCaseNoteMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SectionHeader title={t('cases.notes.title')}>
        <TextButton label={t('customer.note.action')} onPress={() => setIsSheetVisible(true)} />
      </SectionHeader>
      {notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      {notes.length === 0 ? <Footnote>{t('cases.notes.empty')}</Footnote> : null}
      <NoteSheet
        isVisible={isSheetVisible}
        onSubmit={({ text }) => addCaseNote({ id, text })}
        findResult={createTextFinder(caseQuery, 'notes')}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
