import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { CaptureView } from '@/components/sharing';
import { renderApp } from '../../../test/app/renderApp';
import { buildHillRace } from '../../../test/support/pacing';
import { buildFinishedMarathon } from '../../../test/support/posters';
import { buildRecord, getRelativeDate } from '../../../test/support/records';

async function openPoster() {
  const race = buildFinishedMarathon();
  const app = await renderApp({
    records: [race],
    route: { name: 'Poster', params: { raceId: race.id } },
  });
  fireEvent(await waitFor(() => screen.UNSAFE_getByType(CaptureView)), 'layout');
  return app;
}

it('opens the share sheet with the captured PNG', async () => {
  const { user } = await openPoster();
  await user.press(await screen.findByRole('button', { name: 'Share poster', disabled: false }));

  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/taperline-poster\.png$/),
      expect.objectContaining({ mimeType: 'image/png' }),
    ),
  );
});

it('reports a failed capture', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.mocked(captureRef).mockRejectedValueOnce(new Error('Out of memory'));
  await openPoster();

  expect(await screen.findByText('We couldn’t draw this poster.')).toBeOnTheScreen();
});

describe('without a race in the route', () => {
  const openPosters = (records) => renderApp({ records, route: { name: 'Poster' } });

  it('opens on the countdown to the next race', async () => {
    await openPosters([buildHillRace(), buildHillRace({ date: getRelativeDate(9) })]);

    expect(await screen.findByText('9 days to go · Hill Race')).toBeOnTheScreen();
  });

  it('opens on a race when there is no milestone', async () => {
    await openPosters([buildFinishedMarathon()]);

    expect(await screen.findByText(/^Harbour City Marathon ·/)).toBeOnTheScreen();
  });

  it('keeps the typed name when the subject changes', async () => {
    const { user } = await openPosters([buildHillRace()]);

    await user.paste(await screen.findByLabelText('Your name'), 'Number 42');
    await user.press(screen.getByRole('tab', { name: 'Race' }));

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Number 42');
  });

  it('opens a saved poster with its own name instead of the typed one', async () => {
    const race = buildHillRace();
    const poster = buildRecord('poster', {
      subjectType: 'race',
      subjectId: race.id,
      template: 'night',
      athleteName: 'Number 7',
    });
    const { user } = await openPosters([race, poster]);
    await user.paste(await screen.findByLabelText('Your name'), 'Number 42');

    await user.press(screen.getByRole('button', { name: 'Saved posters' }));
    await user.press(await screen.findByRole('button', { name: /^Hill Race/ }));

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Number 7');
  });
});
