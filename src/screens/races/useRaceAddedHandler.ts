import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { MY_RACES_PARAMS } from '@/navigation/tabParams';
import { presentToast } from '@/stores/toasts';

/** Returns a function that confirms a newly added race and returns to My races. */
export function useRaceAddedHandler(): (raceId: string, raceName: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return function handleRaceAdded(raceId, raceName) {
    presentToast({
      tone: 'success',
      message: t('races.detail.added', { name: raceName }),
      action: {
        label: t('races.openRace'),
        onPress: () => navigation.navigate('Race', { raceId }),
      },
    });
    navigation.navigate('Tabs', MY_RACES_PARAMS, { pop: true });
  };
}
