import { parse } from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { readText } from './projectFiles';

/** The fields that the checks read. Each kind of object has only some of them. */
interface ProjectObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  lastKnownFileType?: string;
  children?: string[];
  files?: string[];
  fileRef?: string;
  buildSettings?: Record<string, unknown>;
}

interface ProjectFile {
  /** Relative to the repository's root. */
  path: string;
  type: string | undefined;
}

interface XcodeProject {
  /** Every referenced file, except those that CocoaPods, the SDK or the build supplies. */
  referencedFiles: ProjectFile[];
  sourceFiles: ProjectFile[];
  resourceFiles: ProjectFile[];
  /** The app target's settings by configuration name. */
  buildSettings: Record<string, Record<string, unknown>>;
}

export function readXcodeProject(): XcodeProject {
  const project = parse(readText('ios/Manzil.xcodeproj/project.pbxproj'));
  const objectsById = project.objects as Record<string, ProjectObject>;
  const objects = Object.values(objectsById);

  function getObject(id = ''): ProjectObject {
    assert.ok(id in objectsById, `project.pbxproj references the undefined object "${id}"`);
    return objectsById[id];
  }

  function getFiles({
    children,
    path = '',
    sourceTree,
    lastKnownFileType,
  }: ProjectObject): ProjectFile[] {
    if (path === 'Pods' || sourceTree !== '<group>') {
      return [];
    }
    // No group of the app has a path of its own, so a file's path is relative to ios/.
    return children
      ? children.flatMap(id => getFiles(getObject(id)))
      : [{ path: join('ios', path), type: lastKnownFileType }];
  }

  function getPhaseFiles(phaseType: string): ProjectFile[] {
    const buildFileIds = objects.find(({ isa }) => isa === phaseType)?.files ?? [];
    return buildFileIds.flatMap(id => getFiles(getObject(getObject(id).fileRef)));
  }

  const appConfigurations = objects.filter(({ buildSettings }) => buildSettings?.INFOPLIST_FILE);
  return {
    referencedFiles: objects.filter(({ isa }) => isa === 'PBXGroup').flatMap(getFiles),
    sourceFiles: getPhaseFiles('PBXSourcesBuildPhase'),
    resourceFiles: getPhaseFiles('PBXResourcesBuildPhase'),
    buildSettings: Object.fromEntries(
      appConfigurations.map(({ name, buildSettings }) => [name, buildSettings]),
    ),
  };
}
