import {readZip, ZIP_HINT} from '@bidfinder/core/places/zip';
import MapPin from 'lucide-react-native/icons/map-pin';
import type {ComponentProps, ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {palette} from '../../constants/theme';
import {messageOf, statusOf} from '../../features/http/RequestError';
import {useZipPlace} from '../../features/profile/profileApi';
import {Announcement} from '../ui/Announcement';
import {TextField} from '../ui/TextField';

type Props = Omit<ComponentProps<typeof TextField>, 'label'> & {value: string};

/** Names the city as soon as the ZIP is whole, and says when it is short or unknown. */
export function ZipField({value, error, ...rest}: Props): ReactElement {
  const zip = readZip(value);
  const place = useZipPlace(zip);
  const unknown = statusOf(place.error) === 404 && messageOf(place.error);
  const city = place.data && (
    <Announcement
      kind="small"
      ink="muted"
      style={styles.city}>{`${place.data.city}, ${place.data.state}`}</Announcement>
  );
  return (
    <TextField
      label="Your ZIP code"
      icon={MapPin}
      value={value}
      placeholder="5 digits"
      inputMode="numeric"
      autoComplete="postal-code"
      returnKeyType="done"
      error={unknown || (value.trim() !== '' && zip === null && ZIP_HINT) || error}
      aside={
        place.isLoading ? (
          <ActivityIndicator aria-label="Finding the ZIP" color={palette.muted} />
        ) : (
          city
        )
      }
      {...rest}
    />
  );
}

const styles = StyleSheet.create({city: {maxWidth: '45%', textAlign: 'right'}});
