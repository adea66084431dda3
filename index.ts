// Fast Refresh in a browser needs this first.
import '@expo/metro-runtime';
import '@/store/launch';
import 'expo-router/entry';
