/** The app's first module. The router reads the address as it is imported, so it comes last. */
// In a browser this starts SQLite's thread, which then loads while the screens' modules run.
import 'expo-sqlite';
import '@/commands/launchText';
import 'expo-router/entry';
