import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Button from '../components/Button';
import Message from '../components/Message';
import SampleStamp from '../components/stamp/SampleStamp';
import TextButton from '../components/TextButton';
import useT from '../hooks/useT';
import { requestPermission } from '../store/device';
import { settingsChanged } from '../store/settings';

const STEPS = [
  { permission: 'camera', icon: 'camera' },
  { permission: 'location', icon: 'location' },
  { permission: 'photos', icon: 'images' },
];

export default function OnboardingScreen() {
  const t = useT();
  const dispatch = useDispatch();
  const [index, setIndex] = useState(0);
  const { permission, icon } = STEPS[index];

  function next() {
    if (index + 1 < STEPS.length) setIndex(index + 1);
    else dispatch(settingsChanged({ onboardingDone: true }));
  }

  async function allow() {
    await dispatch(requestPermission(permission));
    next();
  }

  return (
    <Message
      headerless
      step={t('onboarding.step', { step: index + 1, steps: STEPS.length })}
      icon={icon}
      title={t(`onboarding.${permission}.title`)}
      reason={t(`onboarding.${permission}.reason`)}
      actions={
        <>
          <Button label={t('common.allow')} onPress={allow} />
          <TextButton label={t('onboarding.skip')} onPress={next} />
        </>
      }
    >
      {permission === 'location' && <SampleStamp />}
    </Message>
  );
}
