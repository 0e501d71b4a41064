import { Panel, SectionHeading, ValueRow } from '@callboard/ui';
import { useLinks } from '../../hooks/useLinks';

export function ContactSection({ person: { phone, email } }) {
  const { openDialer, openMail } = useLinks();
  if (!phone && !email) return null;
  return (
    <>
      <SectionHeading title="Contact" />
      <Panel divided>
        {phone ? (
          <ValueRow role="link" label="Phone" value={phone} onPress={() => openDialer(phone)} />
        ) : null}
        {email ? (
          <ValueRow role="link" label="E-mail" value={email} onPress={() => openMail(email)} />
        ) : null}
      </Panel>
    </>
  );
}
