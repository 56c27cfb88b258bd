/** The app's first module. The router reads the address as it is imported, so it comes last. */
import '@/commands/launchText';
import 'expo-router/entry';
