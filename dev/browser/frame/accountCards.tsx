import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button, Card, Column, Text, TextButton } from '@/components/common';
import { requestDevJson } from '../../common/requestDevJson';
import { browserDevice } from '../adapters';
import { API_URL } from '../settings';

const MAIL_POLL_INTERVAL_MS = 1500;

interface MailResponse {
  messages: { to: string; code: string | null }[];
}

interface DemoLogin {
  label: string;
  email: string;
  pro: boolean;
  editor: boolean;
}

async function startDemoSession({ email, pro, editor }: DemoLogin): Promise<void> {
  const { token } = await requestDevJson<{ token: string }>(`${API_URL}/dev/session`, {
    method: 'POST',
    body: JSON.stringify({ email, pro, editor }),
  });
  await browserDevice.tokenStorage.writeToken(token);
  location.assign('/');
}

export function LatestCodeCard(): ReactNode {
  const mail = useQuery({
    queryKey: ['mail'],
    queryFn: () => requestDevJson<MailResponse>(`${API_URL}/dev/mail`),
    refetchInterval: MAIL_POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
  });
  const message = mail.data?.messages.find(({ code }) => code);
  return (
    <Card>
      <Text variant="eyebrow" tone="secondary">
        Latest mailed code
      </Text>
      <Column>
        {message && (
          <Text variant="headline" isTabular selectable>
            {message.code}
          </Text>
        )}
        <Text variant="caption" tone="secondary">
          {message ? `Sent to ${message.to}` : 'Use any address. Its code appears here.'}
        </Text>
      </Column>
      <TextButton
        label="Open the inbox"
        icon="mail-outline"
        onPress={() => window.open(`${API_URL}/dev/inbox`)}
      />
    </Card>
  );
}

export function DemoLoginsCard(): ReactNode {
  const logins = useQuery({
    queryKey: ['logins'],
    queryFn: () => requestDevJson<{ logins: DemoLogin[] }>(`${API_URL}/dev/logins`),
  });
  const session = useMutation({ mutationFn: startDemoSession });
  const error = session.error ?? logins.error;
  return (
    <Card>
      <Text variant="eyebrow" tone="secondary">
        Demo logins
      </Text>
      {logins.data?.logins.map((login) => (
        <Button
          key={login.email}
          variant="surface"
          label={login.label}
          disabled={session.isPending}
          onPress={() => session.mutate(login)}
        />
      ))}
      {error && (
        <Text variant="caption" tone="error">
          The request to {API_URL} failed: {error.message}
        </Text>
      )}
    </Card>
  );
}
