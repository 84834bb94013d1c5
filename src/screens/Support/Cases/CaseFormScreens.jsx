import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/feedback/Notice';
import { DiscardGuard } from '../../../components/forms/DiscardGuard';
import { FormFooter } from '../../../components/forms/FormFooter';
import { IconCircle } from '../../../components/graphics/IconCircle';
import { CaseTextField } from '../../../components/help/CaseTextField';
import { Card } from '../../../components/layout/Card';
import { Screen } from '../../../components/layout/Screen';
import { ListRow } from '../../../components/rows/ListRow';
import { Footnote } from '../../../components/text/Footnote';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useSubmitCaseMutation } from '../../../services/helpApi';
import { CASE_ICONS } from './caseAppearance';

/** `fields` completes the request, and `caption` goes under the form's heading. */
function CaseForm({ type, fields, caption, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useForm({ defaultValues: { text: '' } });
  const [submitCase] = useSubmitCaseMutation();
  const getText = (name) => t(`help.form.${type}.${name}`);
  const sendCase = ({ text }) => submitCase({ type, text, ...fields });

  const { submitForm } = useFormSubmit(form, sendCase, {
    findResult: sendCase,
    navigate: ({ id }) => navigation.replace('CaseDetail', { caseId: id }),
  });

  return (
    <Screen
      title={getText('title')}
      footer={<FormFooter control={form.control} label={getText('submit')} onSubmit={submitForm} />}
    >
      <Card padding="listRows">
        <ListRow
          leading={<IconCircle tone="positive" icon={CASE_ICONS[type]} />}
          title={getText('heading')}
          subtitle={caption}
        />
      </Card>
      <CaseTextField control={form.control} label={getText('label')} hint={getText('hint')} />
      {children}
      <Footnote>{t('help.form.secrets')}</Footnote>
      <DiscardGuard isDirty={form.formState.isDirty} />
    </Screen>
  );
}

export function ReportProblemScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { resourceType, resourceId, reference } = route.params;
  return (
    <CaseForm
      type="problem_report"
      fields={{ resourceType, resourceId }}
      caption={`${t(`help.resourceTypes.${resourceType}`)} · ${reference}`}
    >
      <Notice
        icon="call-outline"
        message={t('help.form.urgent')}
        onPress={() => navigation.navigate('Support', { reference })}
      />
    </CaseForm>
  );
}

export function ComplaintScreen() {
  const { t } = useTranslation();
  return (
    <CaseForm type="complaint" caption={t('help.form.complaint.caption')}>
      <Notice tone="neutral" title={t('help.afca.title')} message={t('help.afca.message')} />
    </CaseForm>
  );
}
