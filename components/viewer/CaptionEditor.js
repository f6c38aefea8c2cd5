import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import useT from '../../hooks/useT';
import { CAPTION_LIMIT } from '../../models/photo';
import { saveCaption } from '../../store/photoEdits';
import TextField from '../TextField';

const TYPING_PAUSE_MS = 700;

/** Saves at each pause in the typing, and when the sheet closes. */
export default function CaptionEditor({ photo }) {
  const t = useT();
  const dispatch = useDispatch();
  const unsaved = useSelector((state) => state.photos.unsavedCaptions[photo.id]);
  const [text, setText] = useState(unsaved ?? photo.caption ?? '');

  const save = useEffectEvent(() => {
    if (text.trim() !== (photo.caption ?? '')) dispatch(saveCaption(photo, text.trim()));
  });
  useEffect(() => {
    const timer = setTimeout(() => save(), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  useEffect(() => () => save(), []);

  return (
    <TextField
      multiline
      autoFocus
      label={t('caption.label')}
      hint={t('caption.hint')}
      limit={CAPTION_LIMIT}
      value={text}
      onChange={setText}
    />
  );
}
