# Builds react-native-audio-api's C++ core as a Node addon. Run it from the project's root.
HERE := tests/native/core
# Installing the packages again empties this folder, so no stale core is tested.
OUT := node_modules/.cache/audio-core
LIBRARY := node_modules/react-native-audio-api/common/cpp
REACT := node_modules/react-native/ReactCommon
NODE := $(shell node -p "path.resolve(process.execPath, '../../include/node')")

CFLAGS := -w -fPIC -I$(LIBRARY)
# The library is written for Clang, whose standard headers include more of each other.
CXXFLAGS := -std=c++20 -fpermissive -include bits/stdc++.h -pthread -I$(HERE)/include $(CFLAGS) \
	-I$(REACT) -I$(REACT)/jsi -I$(REACT)/callinvoker -I"$(NODE)" \
	-DRN_AUDIO_API_FFMPEG_DISABLED=1 -DRN_AUDIO_API_STATIC_EXTERNAL_LIBS_DISABLED=1 \
	-DMA_NO_LIBOPUS -DMA_NO_LIBVORBIS -DMA_NO_DEVICE_IO

SOURCES := $(sort $(shell cd $(LIBRARY) && find audioapi/core audioapi/dsp audioapi/utils \
	audioapi/libs/miniaudio -name '*.cpp' ! -name 'MiniaudioImpl*' ! -name 'AudioFileConcat*'))
OBJECTS := library addon MiniaudioImplementation jsi pffft pffft_double

vpath %.cpp $(HERE) $(LIBRARY)/audioapi/utils $(REACT)/jsi/jsi
vpath %.c $(LIBRARY)/audioapi/libs/pffft $(LIBRARY)/audioapi/dsp/r8brain/fft

$(OUT)/core.node: $(OBJECTS:%=$(OUT)/%.o)
	g++ -shared -pthread $^ -o $@

# As one file, the sources compile several times faster.
$(OUT)/library.o: $(HERE)/include/audioapi/ios/core/IOSAudioPlayer.h | $(OUT)
	printf '#include <%s>\n' $(SOURCES) | g++ $(CXXFLAGS) -O1 -x c++ -c - -o $@

$(OUT)/%.o: %.cpp | $(OUT)
	g++ $(CXXFLAGS) -c $< -o $@

$(OUT)/%.o: %.c | $(OUT)
	gcc $(CFLAGS) -c $< -o $@

$(OUT):
	mkdir -p $@
