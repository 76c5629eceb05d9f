import {ADDED_FILE_MB, ADDED_FILES_PER_BID} from '@bidfinder/core/documents/added-files';
import FilePlus from 'lucide-react-native/icons/file-plus';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAddFiles} from '../../../features/documents/useAddFiles';
import {Announcement} from '../../ui/Announcement';
import {Button} from '../../ui/Button';
import {ErrorText} from '../../ui/ErrorText';
import {Txt} from '../../ui/Txt';

type Props = {noticeId: string};

export function AddFile({noticeId}: Props): ReactElement {
  const {progress, failures, start} = useAddFiles(noticeId);
  return (
    <View style={styles.block}>
      <Button label="Add a file" look="outline" icon={FilePlus} busy={!!progress} onPress={start} />
      {progress && <Announcement kind="small">{progress}</Announcement>}
      <ErrorText message={failures} />
      <Txt kind="caption" ink="muted">
        We read it for facts and for the Coach, and only you see it. Up to {ADDED_FILES_PER_BID}{' '}
        files of {ADDED_FILE_MB} MB each. It is kept on our server, so check the rules for a file
        marked CUI.
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({block: {gap: 6}});
