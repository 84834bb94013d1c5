import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { TextField } from '../../../components/forms/TextField';
import { Card } from '../../../components/layout/Card';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Text } from '../../../components/text/Text';
import { useFormatters } from '../../../hooks/useFormatters';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAddCaseNoteMutation } from '../../../services/operatorApi';
import { createResultFinder } from '../../../utils/lostResponses';

// Mirrors CaseNoteRequest in the API contract.
const MAXIMUM_NOTE_LENGTH = 2000;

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
  const form = useForm({ defaultValues: { text: '' } });
  const [addCaseNote] = useAddCaseNoteMutation();

  const findNote = ({ text }) =>
    createResultFinder(caseQuery, (staffCase) => staffCase.notes.at(-1)?.text === text.trim())();

  const { submitForm, isSubmitting, formErrorMessage } = useFormSubmit(
    form,
    ({ text }) => addCaseNote({ id, text }),
    { findResult: findNote, onSuccess: () => form.reset() },
  );

  return (
    <>
      <SectionHeader title={t('cases.notes.title')} />
      {notes.map((note) => (
        <NoteCard key={note.id} {...note} />
      ))}
      <TextField
        multiline
        control={form.control}
        name="text"
        label={t('cases.notes.label')}
        hint={t('cases.notes.hint')}
        maxLength={MAXIMUM_NOTE_LENGTH}
        rules={{ validate: (text) => text.trim() !== '' || t('cases.notes.required') }}
      />
      <Notice tone="negative" message={formErrorMessage} />
      <Button
        isCompact
        variant="secondary"
        label={t('cases.notes.add')}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
      <DiscardGuard isDirty={form.formState.isDirty} />
    </>
  );
}
