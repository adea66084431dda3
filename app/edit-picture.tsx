import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/picture/Avatar';
import { centredSquare, cutPicture } from '@/components/picture/crop';
import { CropButtons } from '@/components/picture/CropButtons';
import { CropFrame, type CropProps } from '@/components/picture/CropFrame';
import { PhotoNotice } from '@/components/picture/PhotoNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { confirmErasing } from '@/components/ui/confirmErasing';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { hideToast, showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { pickPhoto } from '@/platform/photoLibrary';
import { usePicture } from '@/store/identity';
import { saveEdit } from '@/store/saving';
import { editPicture } from '@/sync/avatar';
import { space } from '@/theme';

type Crop = Omit<CropProps, 'onChange'>;

export default function EditPictureScreen(): ReactElement {
  const hasPicture = usePicture() !== null;
  const [crop, setCrop] = useState<Crop | null>(null);
  const leave = useUnsavedGuard(crop !== null);
  // With no time in the cache, a photo leaves memory when this screen closes.
  const pick = useMutation({
    gcTime: 0,
    mutationFn: pickPhoto,
    // An earlier "Picture saved" would read as if it were about this photo.
    onMutate: hideToast,
    onSuccess: (photo) => photo && setCrop({ photo, square: centredSquare(photo) }),
  });
  const save = useMutation({
    gcTime: 0,
    mutationFn: async (chosen: Crop | null) =>
      saveEdit(editPicture(chosen && (await cutPicture(chosen.photo, chosen.square)))),
    onSuccess: (_entries, chosen) => {
      showToast(t(chosen ? 'profile.picture.saved' : 'profile.picture.removed'));
      leave();
    },
  });

  const adjust: CropProps['onChange'] = (change) => setCrop((now) => now && { ...now, square: change(now.square) });
  const handleRemove = async (): Promise<void> => {
    if (await confirmErasing(t('profile.picture.removal', { returnObjects: true }))) save.mutate(null);
  };

  const chooseButton = (
    <Button
      variant={crop ? 'plain' : 'filled'}
      icon="images-outline"
      label={t(crop ? 'profile.picture.chooseAnother' : 'profile.picture.choose')}
      busy={pick.isPending}
      onPress={pick.mutate}
    />
  );
  const saveButton = (
    <Button icon="checkmark" label={t('common.save')} busy={save.isPending} onPress={() => save.mutate(crop)} />
  );

  return (
    <Screen header={{ title: t('profile.picture.title'), modal: true }} footer={crop ? saveButton : chooseButton}>
      <PhotoNotice error={pick.error} />
      <ErrorNotice error={save.error} />
      {crop ? (
        <>
          <CropFrame {...crop} onChange={adjust} />
          <CropButtons {...crop} onChange={adjust} />
        </>
      ) : (
        <View style={styles.current}>
          <Avatar size={200} />
        </View>
      )}
      <AppText variant="secondary" color="muted" centered>
        {t(crop ? 'profile.picture.cropHint' : 'profile.picture.private')}
      </AppText>
      {crop && chooseButton}
      {!crop && hasPicture && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('profile.picture.remove')}
          onPress={handleRemove}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ current: { alignItems: 'center', paddingVertical: space.md } });
