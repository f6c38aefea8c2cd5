import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../components/Button';
import Message from '../components/Message';
import { useServices } from '../contexts/ServicesContext';
import useT from '../hooks/useT';
import useWatch from '../hooks/useWatch';
import { launchChanged, watchDevice } from '../store/device';
import launch from '../store/launch';
import OnboardingScreen from './OnboardingScreen';

/** Loads the stored data behind the splash screen, then shows onboarding or the app. */
export default function LaunchGate({ children }) {
  const t = useT();
  const dispatch = useDispatch();
  const { app } = useServices();
  const status = useSelector((state) => state.device.launch);
  const onboardingDone = useSelector((state) => state.settings.onboardingDone);
  useWatch(watchDevice);

  useEffect(() => {
    if (status === 'loading') dispatch(launch());
    else app.hideSplash();
  }, [dispatch, app, status]);

  if (status === 'loading') return null;
  if (status === 'ready') return onboardingDone ? children : <OnboardingScreen />;

  const retry = () => dispatch(launchChanged('loading'));
  return (
    <Message
      headerless
      icon="server-outline"
      title={t(`problems.${status}.title`)}
      reason={t(`problems.${status}.reason`)}
      actions={status === 'unreadable' && <Button label={t('common.retry')} onPress={retry} />}
    />
  );
}
