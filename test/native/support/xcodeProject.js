import path from 'node:path';
import { XcodeProject } from '@bacons/xcode';
import { ROOT_DIRECTORY } from './repositoryFiles';

const project = XcodeProject.open(
  path.join(ROOT_DIRECTORY, 'ios/Tunesift.xcodeproj/project.pbxproj'),
);

export function listTargetNames() {
  return project.rootObject.props.targets.map(target => target.props.name).sort();
}

export function getTarget(targetName) {
  return project.rootObject.props.targets.find(target => target.props.name === targetName);
}

/** Returns the sorted repository paths of a phase's files. `phaseName` is Sources or Resources. */
export function listBuildPhaseFiles(targetName, phaseName) {
  return getTarget(targetName)
    .props.buildPhases.filter(phase => phase.isa === `PBX${phaseName}BuildPhase`)
    .flatMap(phase => phase.props.files)
    .map(buildFile => path.relative(ROOT_DIRECTORY, buildFile.props.fileRef.getRealPath()))
    .sort();
}

export function readInfoPlist(targetName) {
  return getTarget(targetName).getDefaultConfiguration().getInfoPlist();
}
