import Button from '../components/Button';
import Message from '../components/Message';
import useT from '../hooks/useT';

export default function CrashScreen({ resetErrorBoundary }) {
  const t = useT();
  return (
    <Message
      headerless
      icon="construct-outline"
      title={t('problems.crashTitle')}
      reason={t('problems.crashReason')}
      actions={<Button label={t('problems.restart')} onPress={() => resetErrorBoundary()} />}
    />
  );
}
