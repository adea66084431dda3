import type { AVPlaybackStatusToSet, VideoProps } from 'expo-av';
import { Component } from 'react';
import { View } from 'react-native';
import { CACHE } from './documents';
import { askPermission, phone } from './state';

/** Loads at once and obeys its controls. To play it on, fire `playbackStatusUpdate` or `error` at test id `video`. */
class Video extends Component<VideoProps> {
  private status = { isLoaded: true, isPlaying: false, positionMillis: 0, durationMillis: 60_000 };

  componentDidMount() {
    this.props.onLoad?.(this.status as never);
    void this.setStatusAsync({ shouldPlay: this.props.shouldPlay });
  }

  componentDidUpdate({ shouldPlay }: VideoProps) {
    if (shouldPlay !== this.props.shouldPlay) void this.setStatusAsync({ shouldPlay: this.props.shouldPlay });
  }

  setStatusAsync = async (change: AVPlaybackStatusToSet) => {
    this.status = { ...this.status, ...change, isPlaying: change.shouldPlay ?? this.status.isPlaying };
    this.props.onPlaybackStatusUpdate?.(this.status as never);
    return this.status;
  };

  render() {
    return <View testID="video" {...this.props} />;
  }
}

export const av = {
  ...jest.requireActual('expo-av/build/Video.types'),
  Video,
};

export const speech = {
  speak: (text: string) => void phone.spoken.push(text),
  stop: jest.fn(async () => {}),
};

export const keepAwake = {
  activateKeepAwakeAsync: async (tag = 'default') => void phone.awakeTags.add(tag),
  deactivateKeepAwake: async (tag = 'default') => void phone.awakeTags.delete(tag),
};

export const imagePicker = {
  ...jest.requireActual('expo-image-picker/src/ImagePicker.types'),
  requestMediaLibraryPermissionsAsync: jest.fn(async () => askPermission('photos')),
  launchImageLibraryAsync: jest.fn(async ({ preferredAssetRepresentationMode: form = 'current' }) => {
    if (!phone.photo) return { canceled: true, assets: null };
    const { bytes = '', tenBit, ...facts } = phone.photo;
    const uri = `${CACHE}/ImagePicker/${tenBit && form === 'current' ? 'ten-bit' : 'picked'}`;
    phone.files.set(uri, bytes);
    return { canceled: false, assets: [{ ...facts, uri }] };
  }),
};
