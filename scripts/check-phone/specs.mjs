import schemaCombiner from '@react-native/codegen/lib/cli/combine/combine-js-to-schema.js';
import javaGenerator from '@react-native/codegen/lib/generators/modules/GenerateModuleJavaSpec.js';
import objcGenerator from '@react-native/codegen/lib/generators/modules/GenerateModuleObjCpp/index.js';
import { findCaptures } from './project.mjs';

function generateSource(generator, specName, spec) {
  const schema = { modules: { [specName]: spec } };
  return [...generator.generate('Specs', schema).values()].join('\n');
}

function getObjcDeclarations(specName, spec) {
  const source = generateSource(objcGenerator, specName, spec);
  const [protocol] = source.match(/@protocol[^]*?@end/);
  return findCaptures(protocol, /^(- [^;]+);/gm);
}

/** Translates `boolean isOn` to `isOn: Boolean`. */
function getKotlinParameter(javaParameter) {
  const [type, name] = javaParameter.split(' ');
  return `${name}: ${type[0].toUpperCase()}${type.slice(1)}`;
}

function getKotlinDeclarations(specName, spec) {
  const source = generateSource(javaGenerator, specName, spec);
  const methods = [...source.matchAll(/public abstract .* (\w+)\((.*)\);/g)];
  return methods.map(([, name, parameterList]) => {
    const parameters = parameterList.split(', ').filter(Boolean);
    return `override fun ${name}(${parameters.map(getKotlinParameter).join(', ')})`;
  });
}

/** Returns what codegen requires of each module and component in `specDirectory`. */
export function readSpecs(specDirectory) {
  const schema = schemaCombiner.combineSchemasInFileList([specDirectory]);
  const specs = Object.entries(schema.modules);
  return {
    modules: specs
      .filter(([, spec]) => spec.type === 'NativeModule')
      .map(([specName, spec]) => ({
        specName,
        name: spec.moduleName,
        objcDeclarations: getObjcDeclarations(specName, spec),
        kotlinDeclarations: getKotlinDeclarations(specName, spec),
      })),
    components: specs
      .filter(([, spec]) => spec.type === 'Component')
      .flatMap(([, spec]) => Object.entries(spec.components))
      .map(([name, component]) => ({ name, ...component })),
  };
}
