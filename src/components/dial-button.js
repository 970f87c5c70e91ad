import { Linking } from 'react-native';

import { buildPhoneUrl } from '../domain/people';
import { Button } from './button';

/** Dials `phone`. A tablet without a dialler rejects the URL, so show the number as well. */
export function DialButton({ phone, ...props }) {
  const dialNumber = () => Linking.openURL(buildPhoneUrl(phone)).catch(() => {});

  return <Button icon="phone" variant="secondary" onPress={dialNumber} {...props} />;
}
