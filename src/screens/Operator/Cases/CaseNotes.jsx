import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useAddCaseNoteMutation } from '../../../services/operatorApi';
import { CaseTextForm } from './CaseTextForm';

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

  return (
    <>
      <SectionHeader title={t('cases.notes.title')} />
      {notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      <CaseTextForm
        caseQuery={caseQuery}
        listName="notes"
        textKey="cases.notes"
        onSubmit={({ text }) => addCaseNote({ id, text })}
      />
    </>
  );
}
