import { screen } from '@testing-library/react-native';
import { NOW } from '../../support/fixtures';
import { createTestApp, pressButton, typeText } from '../../support/testApp';

const MESSAGE = { id: 'message-1', isFromStaff: false, text: 'The fee was wrong.', createdAt: NOW };
const COMPLAINT = {
  id: 'case-1',
  number: 'C-100042',
  type: 'complaint',
  status: 'open',
  subject: null,
  createdAt: NOW,
  dueAt: NOW,
  closedAt: null,
  messages: [MESSAGE],
};

async function openScreen(name, helpCase = COMPLAINT) {
  const app = createTestApp();
  app.api.onGet('/cases/case-1').reply(200, helpCase);
  await app.open(name, { caseId: 'case-1' });
  return app;
}

it('acknowledges a complaint with its number and the next step', async () => {
  const app = await openScreen('Complaint');
  app.api.onPost('/cases', { type: 'complaint', text: MESSAGE.text }).reply(201, COMPLAINT);

  await typeText('What happened?', MESSAGE.text);
  await pressButton('Send complaint');

  expect(screen.getByText("We've received your complaint")).toBeOnTheScreen();
  expect(screen.getByText('C-100042')).toBeOnTheScreen();
  expect(screen.getByText(/Australian Financial Complaints Authority/)).toBeOnTheScreen();
});

it('opens the case of a complaint whose response was lost', async () => {
  const app = await openScreen('Complaint');
  app.api.onPost('/cases').timeoutOnce().onPost('/cases').reply(201, COMPLAINT);

  await typeText('What happened?', MESSAGE.text);
  await pressButton('Send complaint');

  expect(screen.getByText('C-100042')).toBeOnTheScreen();
});

it('shows a message whose response was lost, and clears its field', async () => {
  const app = await openScreen('CaseDetail');
  const messages = [MESSAGE, { ...MESSAGE, id: 'message-2', text: 'Any news?' }];
  const helpCase = { ...COMPLAINT, messages };
  const url = '/cases/case-1/messages';
  app.api.onPost(url).timeoutOnce().onPost(url).reply(200, helpCase);
  app.api.onGet('/cases/case-1').reply(200, helpCase);

  await typeText('Your message', 'Any news?');
  await pressButton('Send message');

  expect(screen.getByText('Any news?')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('');
});

it('keeps a message that could not be sent', async () => {
  const app = await openScreen('CaseDetail');
  app.api
    .onPost('/cases/case-1/messages')
    .reply(422, { code: 'too_many_case_messages', params: {} });

  await typeText('Your message', 'Any news?');
  await pressButton('Send message');

  expect(screen.getByText(/can't take more messages/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Any news?');
});

it('shows a closed case without a message field', async () => {
  await openScreen('CaseDetail', { ...COMPLAINT, status: 'closed', closedAt: NOW });

  expect(screen.getByText(MESSAGE.text)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen();
});
