export { DeleteEpisodeButton } from './components/DeleteEpisodeButton';
export { EpisodeDetail } from './components/EpisodeDetail';
export { EpisodeRow } from './components/EpisodeRow';
export { MemberSickness } from './components/MemberSickness';
export { RecordSicknessSheet, ReportSickSheet } from './components/NewEpisodeSheets';
export { OwnSicknessBanner } from './components/OwnSicknessBanner';
export { useEpisodeQuery, useEpisodesQuery } from './hooks/sicknessQueries';
