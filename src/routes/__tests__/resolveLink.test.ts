import { resolveLink } from '../resolveLink';

it('resolves a place link', () => {
  expect(resolveLink('doorpin://place/a-B_9?source=widget')).toEqual({
    name: 'PlaceDetail',
    params: { placeId: 'a-B_9' },
  });
});

it.each([
  'https://pass.doorpin.example/pass#a.b.c',
  'https://pass.doorpin.example/pass%23a.b.c',
  'https://pass.doorpin.example/pass',
  'doorpin://pass#a.b.c',
])('sends %s to the pass viewer', link => {
  expect(resolveLink(link)).toEqual({ name: 'PassViewer', params: { link } });
});

it.each([
  'doorpin://open',
  'doorpin://place/',
  'https://pass.doorpin.example/password',
])('ignores %s', url => {
  expect(resolveLink(url)).toBeNull();
});
