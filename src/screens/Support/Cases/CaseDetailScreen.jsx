import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { SupportButton } from '../../../components/buttons/SupportButton';
import { QueryState } from '../../../components/feedback/QueryState';
import { DetailSkeleton } from '../../../components/feedback/Skeleton';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormFooter } from '../../../components/forms/FormFooter';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { MessageBubble } from '../../../components/help/MessageBubble';
import { Screen } from '../../../components/layout/Screen';
import { SectionHeader } from '../../../components/layout/SectionHeader';
import { Footnote } from '../../../components/text/Footnote';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useGetCustomerCaseQuery, useSendCaseMessageMutation } from '../../../services/helpApi';
import { CaseSummary } from './CaseSummary';

const POLLING_INTERVAL_MS = 15_000;

function Conversation({ helpCase: { type, status, messages }, control }) {
  const { t } = useTranslation();
  return (
    <>
      {messages.length > 0 ? <SectionHeader title={t('help.messages')} /> : null}
      {messages.map((message) => (
        <MessageBubble
          key={message.id}
          message={message}
          isOwn={!message.isFromStaff}
          authorName={t(message.isFromStaff ? 'help.staff' : 'help.you')}
        />
      ))}
      {status === 'closed' ? (
        <Footnote>{t('help.closed')}</Footnote>
      ) : (
        <CaseTextField control={control} label={t('help.reply.label')} />
      )}
      {type === 'complaint' ? <Footnote>{t('help.afca.message')}</Footnote> : null}
    </>
  );
}

export function CaseDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { caseId } = route.params;
  const query = useGetCustomerCaseQuery(caseId, usePollingOptions(POLLING_INTERVAL_MS));
  const helpCase = query.currentData;
  const form = useForm({ defaultValues: { text: '' } });
  const [sendCaseMessage] = useSendCaseMessageMutation();
  const sendMessage = ({ text }) => sendCaseMessage({ caseId, text });
  const { submitForm } = useFormSubmit(form, sendMessage, {
    findResult: sendMessage,
    onSuccess: () => form.reset(),
  });

  function renderFooter({ type, status }) {
    if (status !== 'closed') {
      return (
        <FormFooter control={form.control} label={t('help.reply.send')} onSubmit={submitForm} />
      );
    }
    return type === 'complaint' ? null : (
      <Button
        variant="secondary"
        label={t('help.form.complaint.title')}
        onPress={() => navigation.navigate('Complaint')}
      />
    );
  }

  return (
    <Screen
      title={t('help.case')}
      refreshQuery={query}
      headerAction={<SupportButton reference={helpCase?.subject?.reference} />}
      footer={helpCase ? renderFooter(helpCase) : null}
    >
      <QueryState query={query} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <CaseSummary helpCase={helpCase} />
            <Conversation helpCase={helpCase} control={form.control} />
            <DiscardGuard isDirty={form.formState.isDirty && helpCase.status !== 'closed'} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
