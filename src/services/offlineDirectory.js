import BlobUtil from 'react-native-blob-util';

/**
 * Holds the files and the search index. AppDelegate.swift excludes it from
 * backups. iOS moves it at each update, so the path is never stored.
 */
export const OFFLINE_DIRECTORY = `${BlobUtil.fs.dirs.DocumentDir}/offline`;
