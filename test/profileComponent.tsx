import { Profiler } from 'react';

export const onProfiledRender = jest.fn();

/** Returns `module` with one component wrapped in React's profiler, for use in `jest.mock`. */
export function profileComponent(module, name) {
  const Component = module[name];
  return {
    ...module,
    [name]: (props) => (
      <Profiler id={name} onRender={onProfiledRender}>
        <Component {...props} />
      </Profiler>
    ),
  };
}

export function countRenders(name) {
  return onProfiledRender.mock.calls.filter(([id]) => id === name).length;
}
