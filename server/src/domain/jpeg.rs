//! Photo validation.

use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::bytestream::ZCursor;
use zune_jpeg::zune_core::options::DecoderOptions;

use super::InvalidValue;
use super::limits::MAX_PHOTO_SIDE_PIXELS;

/// The bytes of a complete JPEG image within the pixel limit.
pub struct Jpeg(Vec<u8>);

impl Jpeg {
    /// Decodes the whole image, because a truncated file still has a valid header.
    pub fn parse(bytes: Vec<u8>) -> Result<Self, InvalidValue> {
        let options = DecoderOptions::default()
            .set_strict_mode(true)
            .set_max_width(MAX_PHOTO_SIDE_PIXELS)
            .set_max_height(MAX_PHOTO_SIDE_PIXELS);
        if JpegDecoder::new_with_options(ZCursor::new(&bytes), options).decode().is_err() {
            return Err(InvalidValue::new(format!(
                "photo must be a complete JPEG image of at most {MAX_PHOTO_SIDE_PIXELS} px a side"
            )));
        }
        Ok(Self(bytes))
    }

    pub fn as_bytes(&self) -> &[u8] {
        &self.0
    }
}
