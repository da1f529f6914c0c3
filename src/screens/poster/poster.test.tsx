import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { CaptureView } from '@/components/sharing';
import { renderApp } from '../../../test/app/renderApp';
import { buildFinishedMarathon } from '../../../test/support/posters';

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
